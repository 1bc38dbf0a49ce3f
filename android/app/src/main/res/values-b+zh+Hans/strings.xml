<resources>
    <string name="widget_name">每日经文</string>
    <string name="widget_description">每天一节新的圣经经文。</string>
</resources>
